import { useSelector } from 'react-redux';

export const useConnection = () => ({ online: useSelector((state) => state.connection.online) });
