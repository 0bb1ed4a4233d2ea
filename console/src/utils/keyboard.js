// Safari ends the composition before it reports the Enter, and leaves only this key code as a sign.
const HANDLED_BY_IME = 229;

export const isComposing = event =>
  event.nativeEvent.isComposing || event.keyCode === HANDLED_BY_IME;

/** For a form's onKeyDown: the Enter that confirms Japanese input submits nothing. */
export const ignoreComposingEnter = event => {
  if (event.key === 'Enter' && isComposing(event)) {
    event.preventDefault();
  }
};
