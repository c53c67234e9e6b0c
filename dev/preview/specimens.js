// What the preview's camera sees. Each function returns a JPEG data URL.
const WIDTH = 1200;
const HEIGHT = 840;

function fillBox(context, color, [x, y, width, height], radius = 0) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function fillText(context, color, size, text, [x, y]) {
  context.fillStyle = color;
  context.font = `600 ${size}px sans-serif`;
  context.fillText(text, x, y);
}

function drawPicture(drawSubject) {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  fillBox(context, '#2B3440', [0, 0, WIDTH, HEIGHT]);
  drawSubject(context);
  return canvas.toDataURL('image/jpeg', 0.8);
}

export function drawIdCard() {
  return drawPicture((context) => {
    fillBox(context, '#F7F4EC', [160, 145, 880, 550], 36);
    fillBox(context, '#D9822B', [160, 145, 880, 104], [36, 36, 0, 0]);
    fillText(context, '#FFFFFF', 44, 'SPECIMEN IDENTITY CARD', [210, 213]);
    fillBox(context, '#C9D3DE', [210, 295, 210, 250], 16);
    fillBox(context, '#8493A5', [268, 335, 94, 94], 47);
    fillBox(context, '#8493A5', [240, 445, 150, 100], [70, 70, 0, 0]);
    [440, 320, 500, 380].forEach((width, index) =>
      fillBox(context, '#C4C9CF', [470, 310 + index * 62, width, 26], 13),
    );
    fillText(context, '#10263F', 56, 'XXXX  XXXX  XXXX', [340, 640]);
  });
}

export function drawKitLabel() {
  return drawPicture((context) => {
    fillBox(context, '#FFFFFF', [290, 270, 620, 300], 24);
    for (let index = 0; index < 36; index += 1) {
      const barWidth = 3 + ((index * index + index) % 7) * 1.5;
      fillBox(context, '#10263F', [332 + index * 15, 305, barWidth, 180]);
    }
    context.textAlign = 'center';
    fillText(context, '#10263F', 34, 'Click to simulate a scan', [WIDTH / 2, 538]);
  });
}
