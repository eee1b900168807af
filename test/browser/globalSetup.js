const {startPreviewProcess} = require('./previewProcess');

module.exports = async function startPreview() {
  global.previewProcess = await startPreviewProcess();
  process.env.PREVIEW_URL = global.previewProcess.url;
};
