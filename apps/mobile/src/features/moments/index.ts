export { PersonConnections } from "./connections/person-connections";
export { KidActions } from "./kid-actions";
export { LatestMoments } from "./latest-moments";
export { PersonMoments } from "./person-moments";
