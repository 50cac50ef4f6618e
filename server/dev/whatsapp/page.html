<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>WhatsApp stand-in</title>
  <style>
    :root {
      color-scheme: light dark;
      font: 16px/1.5 system-ui;
    }
    body {
      max-width: 36rem;
      margin: 2rem auto;
      padding: 0 1rem;
    }
    label {
      display: grid;
      margin-bottom: 0.75rem;
    }
    input,
    select,
    textarea,
    button {
      font: inherit;
      padding: 0.4rem 0.6rem;
    }
    pre {
      white-space: pre-wrap;
    }
  </style>
  <h1>WhatsApp stand-in</h1>
  <form id="form">
    <label
      >Team
      <select name="numberId"></select
    ></label>

    <h2>Write as a customer</h2>
    <label>Phone <input name="phone" value="+34600000101" /></label>
    <label>Profile name <input name="profileName" value="Marta Gil" /></label>
    <label>Text or caption <textarea name="text">Do you have a minute?</textarea></label>
    <label>File (optional) <input name="file" type="file" /></label>
    <button value="send">Send</button>
    <button value="sendVoiceNote">Send a voice note</button>

    <h2>The team's sends</h2>
    <label>
      Failure
      <select name="code">
        <option value="131026">131026: undeliverable</option>
        <option value="131047">131047: window closed</option>
        <option value="131053">131053: unsupported media</option>
        <option value="131042">131042: payment problem</option>
      </select>
    </label>
    <button value="failNextSend">Fail the next send</button>
    <button value="listSends">List sends</button>

    <h2>Credentials</h2>
    <button value="revokeToken">Revoke the token</button>
    <button value="createNumber">Create a number</button>
  </form>
  <pre id="result" role="status"></pre>

  <script type="module">
    const form = document.getElementById('form');
    const fields = form.elements;

    async function request(path, body) {
      const headers = { 'Content-Type': 'application/json' };
      const options = body && { method: 'POST', headers, body: JSON.stringify(body) };
      const text = await (await fetch(path, options)).text();
      return text.startsWith('{') || text.startsWith('[') ? JSON.parse(text) : text || 'Done';
    }

    function readFile(file) {
      return new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () =>
          resolve({ name: file.name, mime: file.type, base64: reader.result.split(',').pop() });
        reader.readAsDataURL(file);
      });
    }

    const getPath = (name) => `numbers/${fields.numberId.value}/${name}`;
    const sendAsCustomer = (content) =>
      request(getPath('incoming'), {
        phone: fields.phone.value,
        name: fields.profileName.value || null,
        ...content,
      });

    const actions = {
      async send() {
        const [file] = fields.file.files;
        return sendAsCustomer({ text: fields.text.value, file: file && (await readFile(file)) });
      },
      sendVoiceNote: () => sendAsCustomer({ voiceNoteSeconds: 7 }),
      failNextSend: () => request(getPath('failures'), { mode: 'status', code: fields.code.value }),
      listSends: () => request(getPath('outgoing')),
      revokeToken: () => request(getPath('revocations'), {}),
      createNumber: () => request('numbers', {}),
    };

    form.addEventListener('submit', async (event) => {
      event.preventDefault();
      const result = await actions[event.submitter.value]();
      document.getElementById('result').textContent = JSON.stringify(result, null, 2);
    });
    for (const { id, name } of await request('numbers')) fields.numberId.add(new Option(name, id));
  </script>
</html>
