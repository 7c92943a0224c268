import { applyDecorators, FileTypeValidator, UseInterceptors } from '@nestjs/common';
import { FileInterceptor, type UploadedMultipartFile } from '@nestjs/platform-fastify';
import { ApiConsumes } from '@nestjs/swagger';

export const MEGABYTE = 1024 * 1024;

/** What @UploadedFile() yields on an @AcceptsUpload route. */
export type UploadedContent = UploadedMultipartFile & { buffer: Buffer };

/** Reads a multipart form with one file of at most `maxBytes`, after the access check. */
export function AcceptsUpload(fieldName: string, maxBytes: number): MethodDecorator {
  const limits = { fileSize: maxBytes, files: 1, fields: 16, fieldSize: 16 * 1024 };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    UseInterceptors(FileInterceptor(fieldName, { limits })),
  );
}

/** Judges by the file's magic number, never by its declared type or name. */
export function hasFileType(file: UploadedContent, typePattern: RegExp): Promise<boolean> {
  return new FileTypeValidator({ fileType: typePattern }).isValid(file);
}
