@import '../fonts.css';

html,
body,
#phone {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  line-break: strict;
}
#phone {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea,
[aria-modal] div[tabindex]:not([role]) {
  outline: none;
}
