import { expectScreen, press, signInAs } from './support/app';
import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { network } from './support/network';
import { leaveAndReturn, phone } from './support/phone';
import { newMember } from './support/site';

const VIN = '1HGCM82623A900206';

const findCamera = () => waitFor(() => screen.UNSAFE_getByType('NativeCamera'));

async function openScan() {
  const dealer = await newMember('dealer');
  await signInAs(dealer);
  await press('Scan', 'tab');
  await expectScreen('Scan');
  return dealer;
}

it('ignores a partial read, and makes one look-up and one confirmation of five good ones', async () => {
  const dealer = await openScan();
  const { onBarcodeScanned, barcodeScannerSettings } = (await findCamera()).props;
  expect(barcodeScannerSettings.barcodeTypes).toEqual(['code39', 'code128', 'qr', 'datamatrix']);

  // The corners move with the hand, so the library's own filter of repeats lets all five through.
  const read = (data, x) => onBarcodeScanned({ nativeEvent: { type: 'code39', data, cornerPoints: [{ x, y: 0 }] } });
  read(VIN.slice(2), 0);
  for (const x of [1, 2, 3, 4, 5]) read(`I${VIN}`, x);
  expect(await screen.findByTestId('decoded-vehicle')).toHaveTextContent(/Honda.*Accord.*2003/);
  await expectScreen('Scan');
  expect(network.calls.filter(({ route }) => route.includes('/vin/'))).toMatchObject([{ route: `GET /vin/${VIN}` }]);

  await press('Save');
  await expectScreen('Vehicle');
  expect((await dealer.call('GET', '/vehicles')).items).toMatchObject([{ vin: VIN, verified: true }]);
});

it('offers the system settings and manual entry without the camera, and notices when it is allowed', async () => {
  phone.cameraAllowed = false;
  await openScan();
  await press(/open.*settings/i);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  fireEvent.changeText(screen.getByLabelText('VIN'), VIN);
  expect(await screen.findByTestId('decoded-vehicle')).toHaveTextContent(/Honda/);

  fireEvent.changeText(screen.getByLabelText('VIN'), '');
  await screen.findByRole('button', { name: /open.*settings/i });
  phone.cameraAllowed = true;
  leaveAndReturn();
  expect(await findCamera()).toBeOnTheScreen();
});
