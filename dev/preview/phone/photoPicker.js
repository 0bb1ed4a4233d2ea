export const photoPicker = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/jpeg,image/png,image/webp',
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), file });
      });
      input.click();
    }),
};
