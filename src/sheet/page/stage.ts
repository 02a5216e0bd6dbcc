// The hidden, unscaled container in which pages are fitted and measured, whatever the frame's size.
import { SHEET_CSS } from '../markup';

const stageHost = document.body.appendChild(document.createElement('div'));
stageHost.style.cssText = 'position:fixed;top:0;left:0;width:0;height:0;overflow:hidden;visibility:hidden';

/** Closed, so that a search of the document finds only the pages that are shown. */
export const stage = stageHost.attachShadow({ mode: 'closed' });
stage.appendChild(document.createElement('style')).textContent = SHEET_CSS;
