import { expect } from '@playwright/test';
import { defineHostContract } from '../contract/hostContract';
import { test } from './fixtures';
import { createWebDriver } from './webDriver';

defineHostContract((name, body) => test(name, async ({ page }) => body(await createWebDriver(page))), expect);
