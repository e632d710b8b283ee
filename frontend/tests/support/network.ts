// Watches the app's real HTTP calls, and can cut them off. Import it before the app, whose client copies the defaults.
import axios from 'axios';

const http = axios.getAdapter('http');

export const network = { up: true, repliesToLose: 0, calls: [] };
export const resetNetwork = () => Object.assign(network, { up: true, repliesToLose: 0, calls: [] });

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  if (!network.up) throw new Error('Network Error');
  const { calls } = network;
  const response = await http(config);
  const { method, url, data } = config;
  calls.push({ route: `${method.toUpperCase()} ${url}`, body: data && JSON.parse(data), status: response.status });
  if (config.headers['Idempotency-Key'] && network.repliesToLose-- > 0) throw new Error('Network Error');
  return response;
};
