/** On iOS the audio mode of a recording pauses other apps by itself, and a browser cannot. */
export const otherSound = { pause() {}, resume() {} };
