export { FEATURES } from './features.ts';
export { openExchange } from './open-exchange.ts';
export { type RunningServer, type ServerOptions, startServer } from './start-server.ts';
