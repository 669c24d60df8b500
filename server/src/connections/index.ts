export { deleteConnections, revokeTokens } from './authorization/disconnect';
export { registerConnectionRoutes } from './connectionRoutes';
export { createImportQueues } from './scheduling/importQueue';
export { requestLinkImports, resumeImports } from './scheduling/importRequests';
export { startImportWorkers } from './scheduling/importWorkers';
export { loadConnectionSettings, type ConnectionSettings } from './settings';
export type { ConnectionTables } from './tables';
