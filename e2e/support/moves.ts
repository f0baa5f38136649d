// What people do in more than one journey.

export async function signIn(phone, market, number) {
  await phone.type('Mobile number', number);
  await phone.tap('Send code');
  await phone.sees('Enter your code');
  await phone.type('Code', market.codes.lastTo(number));
}

export async function say(phone, body) {
  await phone.type('Write a message', body);
  await phone.tap('Send');
}
