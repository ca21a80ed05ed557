// The front camera, as a real media stream whose brightness can be set.
{
  const DIM = 40;
  const context = Object.assign(document.createElement('canvas'), { width: 160, height: 120 }).getContext('2d');
  const streams = new Set();
  let level = DIM;

  function paint() {
    Object.assign(context, { fillStyle: `rgb(${level},${level},${level})` }).fillRect(0, 0, 160, 120);
    for (const stream of streams) {
      if (stream.active) stream.getVideoTracks()[0].requestFrame();
      else streams.delete(stream);
    }
  }

  navigator.mediaDevices.getUserMedia = async () => {
    const stream = context.canvas.captureStream(0);
    streams.add(stream);
    return stream;
  };

  const { play } = HTMLMediaElement.prototype;
  HTMLVideoElement.prototype.play = function () {
    let starting = true;
    (async () => {
      for (; starting && this.srcObject; await window.clock.sleep(10)) paint();
    })();
    return window.clock.waitFor(play.call(this).finally(() => (starting = false)));
  };

  window.camera = {
    light(on) {
      level = on ? 220 : DIM;
      paint();
    },
    running: () => [...streams].filter((stream) => stream.active).length,
  };
}
