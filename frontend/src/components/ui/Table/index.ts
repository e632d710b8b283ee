export type { TableColumn } from './columns';
export { Table } from './Table';
export { TableScreen } from './TableScreen';
