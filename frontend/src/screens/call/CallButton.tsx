import type { Connection } from '@carrel/common/entities/connection';

export const CallButton: (props: { connection: Connection }) => null = () => null;
