export { type RunningServer, serve, type ServerOptions } from "./app";
export { backUp } from "./backup";
export { readSettings, type Settings } from "./settings";
