module.exports = require("@lambkin/config/babel.cjs");
