<!doctype html>
<!-- The browser tests reset the preview's storage from this page, where the app is not running. -->
<title>Aboio</title>
