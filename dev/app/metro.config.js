module.exports = require("@lambkin/config/metro.cjs")(__dirname);
