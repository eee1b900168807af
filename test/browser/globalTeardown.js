module.exports = async function stopPreview() {
  await global.previewProcess.stopProcess();
};
