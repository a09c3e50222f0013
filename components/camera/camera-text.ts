/** The camera doesn't scroll, so its text scales less than the content's, to leave room for the page. */
export const CAMERA_TEXT_PROPS = { color: "cameraText", maxFontSizeMultiplier: 1.3 } as const;
