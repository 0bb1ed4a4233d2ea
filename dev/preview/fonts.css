@font-face {
  font-family: ZenMaruGothic-Medium;
  src: url('../../src/assets/fonts/ZenMaruGothic-Medium.ttf');
}
@font-face {
  font-family: ZenMaruGothic-Bold;
  src: url('../../src/assets/fonts/ZenMaruGothic-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
