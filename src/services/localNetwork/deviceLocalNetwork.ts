import NetInfo from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';

import type {LocalNetwork} from '.';
import {createTcpTransport} from './tcpTransport';

const ALL_INTERFACES = '0.0.0.0';

async function getAddress(): Promise<string | null> {
  // Wi-Fi without internet access is not the default interface, so it is named.
  const {details} = await NetInfo.fetch('wifi');
  return details && 'ipAddress' in details
    ? (details.ipAddress as string | null)
    : null;
}

export function createDeviceLocalNetwork(): LocalNetwork {
  return {...createTcpTransport(TcpSocket, ALL_INTERFACES), getAddress};
}
