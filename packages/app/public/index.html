<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <title>%WEB_TITLE%</title>
        <style>
            /* The theme's ink and page, shown before any script has run. */
            html {
                height: 100%;
                background: #0f1012;
                color: #f3f4f6;
                color-scheme: dark;
            }
            body {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
                height: 100%;
                max-width: 480px;
                margin: 0 auto;
                overflow: hidden;
                background: #25272b;
            }
            /* A covered screen keeps its size, as on a phone. At a height of 0, the result's sheet loses its place. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* With `hidden`, the browser could scroll the sheet away from where it was dragged. */
            #result-stage > * {
                overflow: clip !important;
            }
        </style>
    </head>
    <body>
        <noscript>Diese App braucht JavaScript. This app needs JavaScript.</noscript>
        <main id="root"></main>
    </body>
</html>
