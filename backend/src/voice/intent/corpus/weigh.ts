export const WEIGH_PHRASES = `
pesar brinco 12 com 380 quilos
pesar brinco 1234 412 quilos
pesa o 45 com 300
pesei o 88 deu 510
o 1234 deu 412
a 77 deu 390 quilos
1234 deu 412
brinco 90 peso 455
brinco 31, 402 quilos
brinco 31 402
1234 412
220, 415
220 415 quilos
o 17, 388
412 quilos o brinco 1234
380 quilos pro 12
deu 450 o 19
deu 450 quilos no brinco 19
peso do 56 é 470
o peso da vaca 210 foi 498 quilos
registrar peso do brinco 8, 233 quilos
registra 340 quilos pro brinco 71
registrar pesagem brinco 5 peso 190
anota aí o 64 com 377
anota 420 pro boi 33
lança 505 quilos no 902
marca 290 pra novilha 14
bota 410 quilos no brinco 27
coloca o peso de 365 no animal 40
boi 318 pesou 540
a vaca 12 tá com 460 quilos
o bezerro 7 tá pesando 95
garrote 66 bateu 15 arrobas
novilha 23, 11 arrobas e meia
touro 3 com 900 quilos
o boi nelore 44 deu 520
a balança marcou 433 pro 81
na balança o 92 deu 401
o 13 fechou em 480
pesagem do animal 150, 372
nova pesagem brinco 61 350 quilos
novo peso do 18, 399
adicionar peso 280 ao brinco 9
cadastrar peso do brinco 35 410 quilos
pesar brinco 12
pesar o 700
pesa a vaca 52
pesa o 310
pesa a 48
pesar
pesagem
pesar animal
deu 412
deu 395 quilos
412 quilos
peso 390
pesou 16 arrobas
o 50 do lote engorda deu 495
brinco 28 do pasto 3 pesou 360 quilos
vamos pesar o 12, 380 quilos
o 41 saiu com 420 quilos
rapaz o 73 deu 515 quilos cravado
esse aqui é o 39 com 402
próximo brinco 84 peso 377
o 22 tem 430 quilos
pesar 15 300
pesar 15, 300
o 58 passou na balança com 444
o 11 subiu na balança e deu 350
animal número 6 peso vivo 310 quilos
o 95 chegou a 500 quilos
o 95 foi pra 480 quilos
brinco 47 com 395
beleza o 30 deu 410
bom, brinco 30, 410 quilos
450 pro 16
põe 300 no 21
registrar brinco 12 com 380 quilos
peso 380 brinco 12
fêmea 19 pesou 310
o 63 atingiu 470 quilos
a 24 rendeu 330 quilos
o 105 cravou 500 quilos
brinco 72 registrando agorinha 385 quilos
aquele pintado brinco 4 deu 410
boi 26 castrado 480 quilos
escreve aí brinco 93, 364 quilos
brinco 10 20 três oitenta
atualizar peso do 74 para 360
a barrosa 27 pesou 430 quilos
o grandão 310 deu 19 arrobas
`;
