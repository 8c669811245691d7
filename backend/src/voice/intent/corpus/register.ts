export const REGISTER_PHRASES = `
cadastrar brinco 501
cadastrar animal
cadastrar
cadastra uma novilha
cadastrar bezerro brinco 77
cadastrar bezerra nelore brinco 900 no lote cria
cadastra o boi 45 angus com 420 quilos
cadastre a vaca 12 girolando lote leite
cadastro de animal brinco 33 macho
cadastrei o garrote 81
novo animal brinco 64 fêmea
animal novo 210 macho nelore
nova bezerra 18
bezerro novo brinco 5 com 32 quilos
brinco novo 404 novilha
novo cadastro brinco 72
registrar animal brinco 19
registrar bezerro macho brinco 300
registra a novilha 56 nelore
registra uma vaca brinco 8 no lote matrizes
registrar touro 2 senepol 850 quilos
registrar novilha brinco 14 com 280 quilos
registrar nascimento bezerra 91
nasceu um bezerro
nasceu uma terneira brinco 620
nasceu macho brinco 17 pesando 30 quilos
bezerra nascida hoje brinco 48
incluir boi 700 no lote engorda
inclui no rebanho a vaca 35
inserir animal 99 fêmea
adicionar novilha brinco 26
adiciona um garrote nelore 140 no lote recria 2
adicionar animal 53 ao rebanho
dar entrada no boi 88
dá entrada na novilha 61 angus 290 quilos
criar animal brinco 11
brinquei uma bezerra com o número 412
chegou um touro novo brinco 9
brinco 75 fêmea nelore
novilha angus brinco 230 lote recria
macho nelore brinco 67
bezerro macho 105 raça brahman
brinco 82, macho, garrote, nelore, lote recria, 250 quilos
vaca nelore brinco 13 cadastrar
brinco 38 cadastra como novilha
anota um bezerro novo brinco 29
lança uma bezerra nova 73
quero cadastrar uma vaca
preciso cadastrar o boi 20
vamos cadastrar a novilha 44
cadastrar bezerro de 8 meses brinco 150
cadastrar boi castrado brinco 57 comprado
cadastra aí rapaz essa vaca pintada 86
cadastrar 1234 macho peso 200
fazer o cadastro do brinco 92
cadastrar brinco 40 com 310 quilos
no lote engorda cadastrar boi 15
registrar fêmea 31
registrar brinco 66 fêmea nelore peso 180
entrou um garrote novo no lote recria brinco 3
coloca a novilha 52 no sistema
bota no aplicativo o garrote 118
a 44 pariu um macho brinco 305
adiciona a vaca 63 com 410 quilos
acrescenta o garrote 208 de 9 arrobas
`;
