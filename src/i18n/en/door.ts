export const doorWords = {
  section: 'Fridge door',
  trigger: 'Door trigger',
  triggerDetail: 'The front camera wakes the board when light appears. No picture is kept.',
  sensitivity: 'Sensitivity',
  onChange: 'Also wake when the view changes',
  onChangeDetail: 'For a tablet on the outside of the door',
  test: 'Test the door',
  hint: 'Open the fridge. The board wakes when a bar passes the orange line.',
  reading: (level: number, threshold: number): string =>
    `Light ${Math.round(level)} · wakes at ${Math.round(threshold)}`,
  noReading: 'Starting the camera…',
  noCamera: 'No camera',
  history: 'The light over the last 20 seconds',
  watching: 'Watching',
  opened: 'Door opened!',
  problems: {
    denied: 'Camera access needed for door detection.',
    missing: 'This device has no front camera, so the door trigger is off.',
    busy: 'Another app is using the camera, so the door trigger is off.',
    stopped: 'The camera stopped, so the door trigger is off. Check that it is connected and allowed.',
    needsHttps: 'The camera needs https. Open the board at an https address to use the door trigger.',
  },
};
