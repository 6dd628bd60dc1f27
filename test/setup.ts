import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to the event loop, where the app's timers would update it outside act.
afterEach(cleanupAsync);
