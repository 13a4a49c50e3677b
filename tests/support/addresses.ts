import { getStackAddresses } from '../../dev/addresses';

export const addresses = getStackAddresses(Number(process.env.CARREL_APP_PORT));
