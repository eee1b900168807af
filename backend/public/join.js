/* eslint-env browser */

// The fragment holds the crew key. It goes to the app or the clipboard, never into a request.
const INVITE_PATTERN = /^#[\w-]{107}/;

function showInvite() {
  const fragment = INVITE_PATTERN.exec(location.hash)?.[0];
  document.getElementById('valid-invite').hidden = !fragment;
  document.getElementById('actions').hidden = !fragment;
  document.getElementById('damaged-invite').hidden = Boolean(fragment);
  document.getElementById('open-app').href = `rallycall://join${
    fragment ?? ''
  }`;
}

async function copyLink() {
  const copyStatus = document.getElementById('copy-status');
  try {
    await navigator.clipboard.writeText(location.href);
    copyStatus.textContent = copyStatus.dataset.copied;
  } catch {
    copyStatus.textContent = copyStatus.dataset.failed;
  }
}

showInvite();
window.addEventListener('hashchange', showInvite);
document.getElementById('copy-link').addEventListener('click', copyLink);
