const { cleanup, configure } = require('@testing-library/react-native/pure');

// The default of one second is too short for rendering a screen on a busy machine. It only bounds a failing test.
configure({ asyncUtilTimeout: 20_000 });

// The library's own hook yields to the event loop before it unmounts, so timers and sync would render outside act().
afterEach(cleanup);
