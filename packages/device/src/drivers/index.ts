// The real drivers. Only entry points import this.
export { crashes } from "./crashes";
export { files } from "./files";
export { network } from "./network";
export { photos } from "./photos";
export { printer } from "./printer";
export { push } from "./push";
export { secrets } from "./secrets";
export { storage } from "./storage";
export { texting } from "./texting";
