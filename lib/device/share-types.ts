interface NamedFile {
  /** With its extension, which is how iOS tells the file's type. */
  name: string;
  mimeType: string;
}

export interface TextFile extends NamedFile {
  text: string;
}

export interface ExistingFile extends NamedFile {
  uri: string;
}
