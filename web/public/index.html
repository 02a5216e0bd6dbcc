<!doctype html>
<!-- The browser's translator would send the family's details to its server. -->
<html lang="%LANG_ISO_CODE%" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#00594F" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12302C" media="(prefers-color-scheme: dark)" />
    <meta name="referrer" content="no-referrer" />
    <meta
      name="description"
      content="मराठी, हिंदी किंवा इंग्रजीत बौद्ध विवाह बायोडाटा बनवा. नोंदणी नाही; माहिती तुमच्याच फोनवर राहते."
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/generated/favicon.png" />
    <link rel="apple-touch-icon" href="/generated/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* Multi-line inputs grow with their text, as they do on a phone. */
      textarea {
        field-sizing: content;
      }
      /* As a flex box, a list of 50 form rows is laid out again in full on each keystroke. */
      ul[role='list'] {
        display: block;
      }
      /* A keystroke then repaints its own row alone. */
      li[role='listitem'] {
        contain: content;
      }
      /* The splash screen, until React renders. */
      #root:empty {
        background: #00594f url('/generated/icon-192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>हे ॲप वापरण्यासाठी JavaScript सुरू करा. Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
