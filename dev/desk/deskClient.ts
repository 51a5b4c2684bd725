import { DESK_API_PATH, type DeskOperations } from './contract';

export async function callDesk<Name extends keyof DeskOperations>(
  name: Name,
  request: Parameters<DeskOperations[Name]>[0],
): Promise<Awaited<ReturnType<DeskOperations[Name]>>> {
  const response = await fetch(`${DESK_API_PATH}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body.result;
}
