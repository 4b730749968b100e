/** From the Users tab of an enrolled administrator. Resolves to the activation code. */
export async function addUser(app, userId, roleName) {
  await app.tapButton('Add user');
  await app.fillFields({ 'Full name': `Name of ${userId}`, 'User ID': userId });
  await app.tapRow(roleName);
  await app.tapButton('Continue');
  await app.confirmWithFaceId('Confirm');
  const code = await app.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await app.tapButton('Done');
  return code;
}

/** From Sign-in to Home, enrolling biometrics on the way. */
export async function activateAccount(app, { orgId, userId, password }, code) {
  await app.tapButton('Activate with a code');
  await app.fillFields({
    'Activation code': code.toLowerCase(),
    'Organization ID': orgId,
    'User ID': userId,
    'New password': password,
  });
  await app.tapButton('Activate');
  await app.tapButton('Enable');
  await app.answerPrompt();
  await app.expectHome();
}
