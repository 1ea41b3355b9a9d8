/** An `onPointerDown` handler for controls that must not take the focus from the note field when clicked. */
export function keepFieldFocus(event) {
  event.preventDefault();
}
