/* global document */
const { apiUrl, accounts } = await (await fetch('preview.json')).json();
const phone = document.querySelector('iframe');
const codes = document.querySelector('#codes');
const phoneUrl = `phone.html?api=${encodeURIComponent(apiUrl)}`;

function labelled(tag, title, detail) {
  const element = document.createElement(tag);
  element.append(
    Object.assign(document.createElement('b'), { textContent: title }),
    Object.assign(document.createElement('small'), { textContent: detail }),
  );
  return element;
}

async function signInAs(contact) {
  const reply = await fetch(`${apiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ contact }),
  });
  if (reply.ok) localStorage.setItem('preview.keychain', await reply.text());
  else localStorage.removeItem('preview.keychain');
  phone.src = phoneUrl;
  document.querySelector('aside').hidePopover();
}

async function showCodes() {
  const sent = await (await fetch(`${apiUrl}/dev/codes`)).json();
  const lines = sent.slice(0, 3).map(({ to, code }) => labelled('li', code, to));
  // Drawing the same codes again would undo a selection that someone is about to copy.
  const isUnchanged = lines.map((line) => line.textContent).join('') === codes.textContent;
  if (!isUnchanged) codes.replaceChildren(...lines);
}

for (const { displayName, shows, phone: contact } of accounts) {
  const button = labelled('button', displayName, shows);
  button.addEventListener('click', () => signInAs(contact));
  document.querySelector('#accounts').append(button);
}
phone.src = phoneUrl;
setInterval(showCodes, 1000);
