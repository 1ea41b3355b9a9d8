/** An `onPointerDown` handler for controls that must not take the focus from the note field. */
export function keepFieldFocus(event) {
  event.preventDefault();
}
