/** Writes `{ clients: [buildClient()], ... }` to the server, in the order given. */
export async function putRecords({ apiUrl, token }, recordsByType) {
  for (const [type, records] of Object.entries(recordsByType)) {
    for (const { id, ...fields } of records) {
      const response = await fetch(`${apiUrl}/records/${type}/${id}`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
        body: JSON.stringify(fields),
      });
      if (!response.ok) {
        throw new Error(`PUT ${type}/${id} returned ${response.status}: ${await response.text()}`);
      }
    }
  }
}
