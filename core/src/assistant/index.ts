// The contract of `/assistant` and the MCP tools. It is an entry point of its own,
// `@rangeline/core/assistant`, so that the app does not build these schemas at start-up.
export * from './limits';
export * from './requests';
export * from './responses';
export * from './views';
