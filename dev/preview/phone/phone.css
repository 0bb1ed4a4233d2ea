@import '../fonts.css';

html,
body,
#phone {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#phone {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
