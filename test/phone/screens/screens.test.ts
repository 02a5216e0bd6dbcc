// One test file, because each file imports the whole app and starts a browser.
import { describe } from '@jest/globals';
import { describeOn } from '../host/platformTests';
import { defineAcceptanceTests } from './acceptanceTests';
import { registerAppHooks } from './appLifecycle';
import { defineFailureTests } from './failureTests';
import { defineFlowTests } from './flowTests';
import { defineMonitoringTests } from './monitoringTests';

registerAppHooks();

describe('acceptance', defineAcceptanceTests);
// The screens have no platform branch, and test/phone/host runs the host's branches under both presets.
describeOn('android', 'flows', defineFlowTests);
describeOn('android', 'failures', defineFailureTests);
describeOn('android', 'monitoring', defineMonitoringTests);
