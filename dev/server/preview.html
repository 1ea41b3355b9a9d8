<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Discant</title>
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/assets/src/assets/fonts/Inter-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        user-select: none;
      }
      svg {
        flex-shrink: 0;
      }
      #status {
        margin: auto;
        padding: 24px;
        font:
          14px Inter-Regular,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="status">
        Building Discant. The first build can take a minute or two.
      </p>
    </div>
    <script type="module">
      const isProduction = new URLSearchParams(location.search).has(
        'production',
      );
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      script.onerror = () => {
        document.getElementById('status').textContent =
          'The build failed. The terminal shows why.';
      };
      await Promise.all([...document.fonts].map(font => font.load()));
      document.body.append(script);
    </script>
  </body>
</html>
