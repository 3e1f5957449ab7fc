<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Device storage</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <!-- `npm run screenshots` signs in once, and gives each scenario a copy of that device here. -->
    <script type="module">
      import { copyDeviceStorage, eraseDeviceStorage } from './device/deviceStorage';

      window.deviceStorage = { copy: copyDeviceStorage, erase: eraseDeviceStorage };
    </script>
  </body>
</html>
