/** Refuses what the native module refuses: a missing parent, creating twice, deleting what is not there. */
import { phone } from '@/tests/support/fakes/phone';

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  create({ intermediates = false } = {}) {
    const parent = new Directory(this.uri.replace(/\/[^/]+$/, ''));
    if (this.exists) throw new Error(`${this.uri} already exists`);
    if (!parent.exists && !intermediates) throw new Error(`${parent.uri} does not exist`);
    if (!parent.exists) parent.create({ intermediates });
    phone.files.set(this.uri, this instanceof Directory ? null : Buffer.alloc(0));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...phone.files.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) phone.files.delete(uri);
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  write(content: string, { encoding = 'utf8' }: { encoding?: 'utf8' | 'base64' } = {}) {
    if (!this.exists) this.create();
    phone.files.set(this.uri, Buffer.from(content, encoding));
  }
}

export const Paths = { cache: new Directory('file:///cache') };
