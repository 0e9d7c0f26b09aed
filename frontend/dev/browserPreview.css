/* Makes the browser preview resemble a phone. Native platforms ignore this file. */
body {
  background: #262b36;
}

#root {
  max-width: 480px;
  margin: 0 auto;
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
