const POLL_INTERVAL_MS = 500;

const RECOGNIZER_MODES = {
  succeed: ['Succeed', 'Suggests a product'],
  fail: ['Fail', 'Answers with a server error'],
  timeout: ['Time out', 'Never answers'],
  overloaded: ['Overloaded', 'Answers with HTTP 503'],
  invalid_json: ['Invalid JSON', 'Answers with unreadable text'],
  no_product: ['No product', 'Sees nothing to sell'],
  price_out_of_range: ['Price out of range', 'Suggests an impossible price'],
};

const getElement = (id) => document.getElementById(id);

let state = { messages: [] };

function getPrompt({ payment, isAutoApproving }) {
  if (payment?.status === 'pending') return 'Waiting for card';
  if (payment) return 'Silent until the payment times out';
  return isAutoApproving ? 'Approving every payment' : 'Press Collect payment in the app';
}

function renderTerminal({ payment, isAutoApproving }) {
  const isWaiting = payment?.status === 'pending';
  getElement('amount').textContent = payment?.amount ?? 'Ready';
  getElement('prompt').textContent = getPrompt({ payment, isAutoApproving });
  getElement('display').classList.toggle('waiting', isWaiting);
  getElement('buttons').disabled = !isWaiting;
  getElement('auto-approval').checked = isAutoApproving;
  document.title = isWaiting ? `${payment.amount} waiting for card` : 'Snaptill dev page';
}

function renderSelectedMessage() {
  getElement('message').srcdoc = state.messages[getElement('messages').selectedIndex]?.html ?? '';
}

function renderMessages({ messages }) {
  const options = messages.map(
    ({ recipients, subject }) => new Option(`${recipients} · ${subject}`),
  );
  getElement('messages').replaceChildren(...options);
  getElement('no-messages').hidden = messages.length > 0;
  getElement('inbox').hidden = messages.length === 0;
  renderSelectedMessage();
}

async function refreshState() {
  const response = await fetch('/api/state').catch(() => undefined);
  getElement('disconnected').hidden = Boolean(response?.ok);
  if (!response?.ok) return;

  const previousMessageId = state.messages[0]?.id;
  state = await response.json();
  renderTerminal(state);
  getElement('recognizer').elements.mode.value = state.recognizerMode;
  if (state.messages[0]?.id !== previousMessageId) renderMessages(state);
}

async function sendCommand(path, body) {
  const headers = { 'Content-Type': 'application/json' };
  await fetch(`/api/${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
  await refreshState();
}

async function pollState() {
  await refreshState();
  setTimeout(pollState, POLL_INTERVAL_MS);
}

for (const [mode, [title, description]] of Object.entries(RECOGNIZER_MODES)) {
  const option = getElement('mode-template').content.cloneNode(true);
  option.querySelector('strong').textContent = title;
  option.querySelector('small').textContent = description;
  option.querySelector('input').value = mode;
  getElement('recognizer').append(option);
}
for (const button of getElement('buttons').elements) {
  button.addEventListener('click', () => {
    const { terminalId, id } = state.payment;
    sendCommand('button', { terminalId, operationId: id, button: button.value });
  });
}
getElement('auto-approval').addEventListener('change', ({ target }) => {
  sendCommand('auto-approval', { isEnabled: target.checked });
});
getElement('recognizer').addEventListener('change', ({ target }) => {
  sendCommand('recognizer-mode', { mode: target.value });
});
getElement('messages').addEventListener('change', renderSelectedMessage);

pollState();
