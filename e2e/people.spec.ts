import {
  button,
  choose,
  dialog,
  expect,
  expectAccessible,
  openTab,
  PASSWORD,
  picker,
  shown,
  signIn,
  submitSignIn,
  test,
  textbox,
} from './support';

test('check 11: staff are denied Users & Roles, by the app and by the server', async ({ page, hospital }) => {
  await signIn(page, 'staff', 'users');
  await expect(page.getByRole('heading', { name: 'Access denied' })).toBeVisible();
  await expect(page.getByText('admin@example.org')).toHaveCount(0);
  expect((await hospital.staff.send('GET', '/users')).status).toBe(403);

  await button(page, 'Back').click();
  await expect(button(page, /^Settings/)).toBeVisible();
  await expect(button(page, /^Users & Roles/)).toHaveCount(0);
  await expect(button(page, /^Standards/)).toHaveCount(0);
});

test('an invited person signs in with a code that is shown once and never stored', async ({
  page,
  newDevice,
}) => {
  await signIn(page, 'admin', 'users');
  await expectAccessible(page);
  await button(page, 'Invite user').click();
  await button(page, 'Create invitation').click();
  await expect(page.getByText('This is required.')).toHaveCount(2);

  await textbox(page, 'Full name').fill('Noor Haddad');
  await textbox(page, 'Email or username').fill('Staff@example.org');
  await page.getByRole('radio', { name: /Department manager/ }).press('Space');
  await picker(page, 'Departments').click();
  await dialog(page).getByRole('checkbox', { name: 'Pharmacy' }).click();
  await expectAccessible(page);
  await button(dialog(page), 'Done').click();
  await button(page, 'Create invitation').click();
  await expect(page.getByText('This is already in use.')).toBeVisible();
  await expect(textbox(page, 'Full name')).toHaveValue('Noor Haddad');
  await expectAccessible(page);

  await textbox(page, 'Email or username').fill('noor@example.org');
  await expect(page.getByText('This is already in use.')).toBeHidden();
  await button(page, 'Create invitation').click();
  const code = await page.getByTestId('one-time-code').innerText();
  await button(dialog(page), 'Done').click();
  await expect(button(page, /Noor Haddad/)).toContainText(/Pharmacy.*Department manager/);
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(code);

  const hers = await newDevice();
  await hers.goto('/app/more');
  await button(hers, 'I have a code').click();
  await textbox(hers, 'One-time code').fill(code);
  await textbox(hers, 'Email or username').fill('noor@example.org');
  await hers.getByLabel('New password').fill('too short');
  await button(hers, 'Sign in').click();
  await expect(hers.getByText('Use at least 15 characters.')).toBeVisible();
  await hers.getByLabel('New password').fill(PASSWORD);
  await button(hers, 'Sign in').click();
  await expect(hers.getByText('Department manager · Test Hospital')).toBeVisible();
});

test('a deactivated person is told to ask for access, and gets in again once reactivated', async ({
  page,
  hospital,
  newDevice,
}) => {
  await signIn(page, 'admin', `users/${hospital.staff.id}`);
  await button(page, 'Deactivate').click();
  await button(dialog(page), 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();

  const his = await newDevice();
  await his.goto('/app/more');
  await submitSignIn(his, 'staff');
  await expect(his.getByRole('heading', { name: 'Ask your administrator for access' })).toBeVisible();
  await button(his, 'Retry').click();
  await expect(his.getByText('You still have no access.')).toBeVisible();

  await button(page, 'Reactivate').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  await button(his, 'Retry').click();
  await expect(his.getByRole('heading', { name: 'Sam Staff' })).toBeVisible();
});

test('deactivating the owner of two open actions says so, and hands them on', async ({ page, hospital }) => {
  await hospital.answeredAudit(['nonCompliant', 'nonCompliant']);
  await signIn(page, 'admin', `users/${hospital.staff.id}`);
  await button(page, 'Deactivate').click();
  await expect(dialog(page)).toContainText('2 open actions');
  await button(dialog(page), 'Hand over and deactivate').click();
  await expect(dialog(page).getByRole('alert').first()).toBeVisible();
  await dialog(page).getByRole('checkbox', { name: 'Hand over their work later' }).click();
  await button(dialog(page), 'Deactivate').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await choose(page, 'New owner', /Max Manager/);
  await button(page, 'Hand over').click();
  await expect(page.getByText('Work handed over')).toBeVisible();
  expect((await hospital.admin.get(`/corrective-actions?ownerId=${hospital.manager.id}`)).items).toHaveLength(
    2,
  );
});

test('a reset gives a new code and voids the password', async ({ page, hospital }) => {
  await signIn(page, 'admin', `users/${hospital.staff.id}`);
  await button(page, 'Reset access').click();
  await button(dialog(page), 'Reset access').click();
  const code = await page.getByTestId('one-time-code').innerText();

  const attempt = (extra = {}) =>
    hospital.admin.send('POST', '/auth/session', {
      identity: 'staff@example.org',
      password: PASSWORD,
      ...extra,
    });
  expect((await attempt()).status).toBe(401);
  expect((await attempt({ code })).status).toBe(200);
});

test('a change of role keeps a colleague’s change of name', async ({ page, hospital }) => {
  const path = `/users/${hospital.staff.id}`;
  await signIn(page, 'admin', path.slice(1));
  await page.getByRole('radio', { name: /Engineer/ }).click();
  await hospital.admin.patch(path, { version: 1, displayName: 'Sam Stone' });
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await hospital.admin.get(path)).toMatchObject({ displayName: 'Sam Stone', role: 'engineer' });
});

test('a clash on a user shows both values, and taking theirs keeps my other change', async ({
  page,
  hospital,
}) => {
  const path = `/users/${hospital.staff.id}`;
  await signIn(page, 'admin', path.slice(1));
  await textbox(page, 'Full name').fill('Sam Stone');
  await page.getByRole('radio', { name: /Engineer/ }).click();
  await hospital.admin.patch(path, { version: 1, role: 'qualityOfficer' });
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('group')).toHaveText([/Engineer/, /Quality officer/]);
  await button(dialog(page), 'Take theirs').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await hospital.admin.get(path)).toMatchObject({ displayName: 'Sam Stone', role: 'qualityOfficer' });
});

test('a clash on the organisation can be put off, and then decided', async ({ page, hospital }) => {
  await signIn(page, 'admin', 'organisation');
  await textbox(page, 'Organisation name').fill('North Hospital');
  await hospital.admin.patch('/organisation', { version: 1, name: 'South Hospital' });
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('group')).toHaveText([/North Hospital/, /South Hospital/]);
  await page.keyboard.press('Escape');
  await expect(textbox(page, 'Organisation name')).toHaveValue('North Hospital');
  await button(page, 'Save').click();
  await button(dialog(page), 'Keep mine').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await hospital.admin.get('/organisation')).name).toBe('North Hospital');
});

test('the last administrator cannot step down, and leaving the form asks first', async ({
  page,
  hospital,
}) => {
  await signIn(page, 'admin', 'users');
  await button(page, /Ada Admin/).click();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await page.getByRole('radio', { name: /Staff member/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('The last active administrator cannot be demoted')).toBeVisible();

  await page.goBack();
  await button(dialog(page), 'Keep editing').click();
  await expect(page.getByRole('radio', { name: /Staff member/ })).toBeChecked();
  await expect(page).toHaveURL(new RegExp(hospital.admin.id));
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Users & Roles' })).toBeVisible();
});

test('departments are added offline, refuse a repeated name and can be deactivated', async ({
  page,
  hospital,
}) => {
  await signIn(page, 'admin', 'departments');
  await expect(button(page, /Ward 4/)).toContainText('2 people');
  await page.context().setOffline(true);
  await button(page, 'Add department').click();
  await textbox(page, 'Name').fill('pharmacy');
  await button(page, 'Save').click();
  await expect(page.getByText('This is already in use.')).toBeVisible();
  await textbox(page, 'Name').fill('Pédiatrie');
  await page.keyboard.press('Enter');
  await expect(button(page, /Pédiatrie/)).toBeVisible();

  await button(page, /Pharmacy/).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /Pharmacy/)).toContainText('Deactivated');

  await page.context().setOffline(false);
  const activeNames = async () =>
    (await hospital.admin.get('/departments?active=true')).items
      .map(({ name }: { name: string }) => name)
      .sort();
  await expect.poll(activeNames).toEqual(['Pédiatrie', 'Ward 4']);
});

test('the administrator changes the zone and the weekend', async ({ page, hospital }) => {
  await signIn(page, 'admin', 'organisation');
  await picker(page, 'Time zone').click();
  await page.getByRole('searchbox').fill('riyadh');
  await page.getByRole('radio', { name: /Riyadh/ }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ada Admin' })).toBeVisible();
  expect(await hospital.admin.get('/organisation')).toMatchObject({
    timeZone: 'Asia/Riyadh',
    weekend: [5, 6],
  });
});

test('Spanish lasts through a reload, and words the server’s refusals', async ({ page }) => {
  await signIn(page, 'officer', 'settings');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await button(page, 'Cerrar sesión').click();
  await button(dialog(page), 'Cerrar sesión').click();

  await textbox(page, 'Correo o usuario').fill('officer@example.org');
  await page.getByLabel('Contraseña', { exact: true }).fill('no es esta');
  await button(page, 'Iniciar sesión').click();
  await expect(page.getByText('El usuario, la contraseña o el código no son correctos.')).toBeVisible();
});

test('signing out says how many changes are unsent', async ({ page }) => {
  await signIn(page, 'admin', 'departments');
  await expect(button(page, /Ward 4/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Add department').click();
  await textbox(page, 'Name').fill('Theatre');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await expect(shown(page, '1 change waiting to be sent')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('1 change has not been sent.');
});
