@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
}
