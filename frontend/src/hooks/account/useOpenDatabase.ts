import { useEffect } from 'react';
import { useServices } from '../../context/services';

export function useOpenDatabase(due: boolean): void {
  const { openDatabase } = useServices();

  useEffect(() => {
    if (due) openDatabase();
  }, [due, openDatabase]);
}
