// One test file, because each file imports the whole app and starts a browser.
import { describe } from '@jest/globals';
import { defineAcceptanceTests } from './acceptanceTests';
import { registerAppHooks } from './appLifecycle';
import { defineFailureTests } from './failureTests';
import { defineFlowTests } from './flowTests';
import { defineMonitoringTests } from './monitoringTests';

registerAppHooks();

describe('acceptance', defineAcceptanceTests);
describe('flows', defineFlowTests);
describe('failures', defineFailureTests);
describe('monitoring', defineMonitoringTests);
