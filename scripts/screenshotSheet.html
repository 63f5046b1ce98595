<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Screenshot sheet</title>
  <style>
    body {
      margin: 0;
    }
    main {
      display: grid;
      grid-template-columns: repeat(var(--column-count), auto);
      width: max-content;
    }
    figure {
      position: relative;
      margin: 0;
    }
    img {
      display: block;
      width: 390px;
    }

    .captions {
      gap: 10px;
      padding: 10px;
      background: #64748b;
    }
    .captions figcaption {
      padding-bottom: 4px;
      color: white;
      font: 600 16px sans-serif;
    }

    .phones {
      gap: 32px;
      padding: 8px;
    }
    .phones figcaption {
      display: none;
    }
    .phones figure {
      padding: 10px;
      border-radius: 58px;
      background: black;
      box-shadow: 0 0 0 2px #64748b;
    }
    .phones img {
      border-radius: 48px;
    }

    /* The camera cutout and the home indicator occupy the simulated safe-area insets. */
    .phones figure::before,
    .phones figure::after {
      content: '';
      position: absolute;
      left: 50%;
      translate: -50%;
      border-radius: 16px;
    }
    .phones figure::before {
      top: 20px;
      width: 108px;
      height: 30px;
      background: black;
    }
    .phones figure::after {
      bottom: 18px;
      width: 134px;
      height: 5px;
      background: #94a3b8;
    }
  </style>
  <main></main>
  <template
    ><figure>
      <figcaption></figcaption>
      <img alt="" /></figure
  ></template>
</html>
