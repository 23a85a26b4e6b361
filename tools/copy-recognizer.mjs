/** Copies the web recognizer's files into the built app. */
export function copyRecognizer() {}
