export { type RunningServer, serve, type ServerOptions } from "./app";
export { readSettings, type Settings } from "./settings";
