import { useAction } from '@/hooks/use-action';
import { useServices } from '@/providers/app-context';

export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useServices();
  return useAction(openUrl, "Couldn't open the page.").run;
}
